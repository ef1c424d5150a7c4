import { SOUTHERN_COUNTRIES } from '../names/atlas';
import { indexPeople, type NamedPerson, type PeopleIndex } from '../names/people';
import { indexPlaces, type PlaceCount, type PlaceIndex } from '../names/places';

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
    const southernLead = cities.reduce(
        (lead, { country, total }) => lead + (SOUTHERN_COUNTRIES.has(country) ? total : -total),
        0
    );
    return {
        people: indexPeople(people, ownName),
        places: indexPlaces(cities),
        isSouthern: southernLead > 0,
    };
}
