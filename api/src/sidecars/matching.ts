export interface FileName {
    /** With `/` between its parts. A folder inside a zip continues the zip's own path. */
    folder: string;
    name: string;
}

/** Takeout cuts a sidecar's name to this many characters, before the number and `.json`. */
const TAKEOUT_NAME_LENGTH = 46;

/** What Google Photos appends to an edited copy, which has no sidecar of its own. */
const EDITED = (
    'edited,effects,smile,mix,bearbeitet,modifié,editado,editada,ha editado,editat,modificato,' +
    'bewerkt,edytowane,redigerad,redigeret,redigert,muokattu,upraveno,szerkesztve,düzenlendi,' +
    'измененный,編集済み,已修改,수정됨'
).split(',');

/** macOS stores accents apart from their letters, and Windows ignores case. */
const folded = (text: string): string => text.normalize('NFC').toLowerCase();

export const sidecarKind = (name: string): string | undefined =>
    /\.(xmp|json)$/.exec(folded(name))?.[1];

/** The same for one folder in every part of a Takeout, zipped or unpacked. */
export const takeoutFolder = (folder: string): string =>
    folder.replace(/^(.*\/)?takeout[^/]*(\/|$)/i, 'takeout:').normalize('NFC');

function splitName(name: string): [stem: string, extension: string] {
    const dot = name.lastIndexOf('.');
    return dot > 0 ? [name.slice(0, dot), name.slice(dot)] : [name, ''];
}

function splitNumber(stem: string): [rest: string, number: string] {
    const start = stem.search(/\(\d+\)$/);
    return start > 0 ? [stem.slice(0, start), stem.slice(start)] : [stem, ''];
}

/** `img.jpg.supplemental-me(1).json` describes `img.jpg`, number `(1)`. */
function subjectOf(jsonName: string): [name: string, number: string] {
    const [unnumbered, number] = splitNumber(splitName(folded(jsonName))[0]);
    const [stem, ending] = splitName(unnumbered);
    const isSuffix = '.supplemental-metadata'.startsWith(ending) || ending === '.metadata';
    return [isSuffix ? stem : unnumbered, number];
}

function withoutEdit(stem: string): string {
    const dash = stem.lastIndexOf('-');
    const word = stem.slice(dash + 1);
    const mayBeCut = stem.length >= TAKEOUT_NAME_LENGTH;
    const isEdit = EDITED.some((each) => (mayBeCut ? each.startsWith(word) : each === word));
    return dash > 0 && isEdit ? stem.slice(0, dash) : stem;
}

interface Subject {
    stem: string;
    ending: string;
    number: string;
}

/** The names under which Takeout may have described a file, likeliest first. */
function takeoutSubjects(name: string): Subject[] {
    const [whole, extension] = splitName(name);
    const [unnumbered, copy] = splitNumber(whole);
    const readings: [stem: string, number: string][] = [
        [whole, ''],
        [unnumbered, copy],
        [withoutEdit(unnumbered), copy],
        [withoutEdit(whole), ''],
        splitNumber(withoutEdit(whole)),
    ];
    // The moving half of a Live Photo shares the still's sidecar.
    const stills = /^\.(mp4|mov|mp)$/.test(extension) ? ['.heic', '.jpg', '.jpeg', '.mp.jpg'] : [];
    return [extension, '', ...stills].flatMap((ending) =>
        readings.map(([stem, number]) => ({ stem, ending, number }))
    );
}

/** Each length to which a long name may have been cut, whether letters or bytes were counted. */
function cutsOf(name: string): string[] {
    const cuts: string[] = [];
    let [cut, bytes] = ['', 0];
    for (const letter of [...name].slice(0, TAKEOUT_NAME_LENGTH)) {
        cut += letter;
        bytes += letter < '\x80' ? 1 : letter < '\u0800' ? 2 : 3;
        if (bytes >= TAKEOUT_NAME_LENGTH - 3 && cut !== name) cuts.unshift(cut);
    }
    return cuts;
}

/** Takeout replaces some punctuation in a file's name, but not in the title inside its sidecar. */
const lettersOf = (text: string): string => folded(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Indexes sidecars by name. `titleOf` gives the uncut file name that a Takeout sidecar holds. */
export function sidecarFinder<File extends FileName>(
    sidecars: File[],
    titleOf: (json: File) => string | undefined
): (photo: FileName) => { xmp?: File; json?: File } {
    const index = new Map<string, { file: File; number: string }[]>();
    for (const file of sidecars) {
        const kind = sidecarKind(file.name) ?? '';
        const [name, number] =
            kind === 'json' ? subjectOf(file.name) : [splitName(folded(file.name))[0], ''];
        const key = `${kind}/${takeoutFolder(file.folder)}/${name}`;
        const namesakes = index.get(key) ?? [];
        namesakes.push({ file, number });
        index.set(key, namesakes);
    }

    return (photo) => {
        const name = folded(photo.name);
        const folder = takeoutFolder(photo.folder);
        const named = (kind: string, subject: string) =>
            index.get(`${kind}/${folder}/${subject}`) ?? [];

        /** Of namesakes, the one in the very folder, then the one in the same letter case. */
        function closest(matches: { file: File }[]): File | undefined {
            const score = ({ file }: { file: File }): number =>
                Number(file.folder === photo.folder) * 2 + Number(file.name.startsWith(photo.name));
            return [...matches].sort((a, b) => score(b) - score(a))[0]?.file;
        }

        function findJson({ stem, ending, number }: Subject): File | undefined {
            const subject = stem + ending;
            const whole = closest(named('json', subject).filter((each) => each.number === number));
            if (whole) return whole;
            // Different long names can be cut to one, and are then numbered. The title tells them apart.
            const rivals = cutsOf(subject).flatMap((cut) => named('json', cut));
            const fitting = rivals.filter(({ file }) => {
                const title = titleOf(file);
                return title ? lettersOf(title).startsWith(lettersOf(stem)) : !stem.endsWith(')');
            });
            const numbered = fitting.filter((each) => each.number === number);
            return closest(numbered.length > 0 || number ? numbered : fitting);
        }

        let json: File | undefined;
        for (const subject of takeoutSubjects(name)) json ??= findJson(subject);
        return {
            json,
            xmp: closest(named('xmp', name)) ?? closest(named('xmp', splitName(name)[0])),
        };
    };
}
