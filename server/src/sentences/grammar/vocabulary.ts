import { SOUTHERN_COUNTRIES } from '../names/atlas';
import { indexPeople, type NamedPerson, type PeopleIndex } from '../names/people';
import { homeOf, indexPlaces, type PlaceCount, type PlaceIndex } from '../names/places';

/** What a user can see of the library, as far as sentences speak of it. */
export interface LibraryFacts {
    ownName: string;
    people: NamedPerson[];
    cities: PlaceCount[];
}

export interface Vocabulary {
    people: PeopleIndex;
    places: PlaceIndex;
    isSouthern: boolean;
}

export function vocabularyOf({ ownName, people, cities }: LibraryFacts): Vocabulary {
    return {
        people: indexPeople(people, ownName),
        places: indexPlaces(cities),
        isSouthern: SOUTHERN_COUNTRIES.has(homeOf(cities) ?? ''),
    };
}
