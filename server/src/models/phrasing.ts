/** "A boy jumps off a pier" describes a scene, where "dog in snow" names a subject. */
export const isDescription = (text: string): boolean => text.trim().split(/\s+/).length >= 5;

const LINK = / (?:in|on|at|with|under|near|by) (?:(?:an?|the|my|our) )?/i;

/** The two things that "dog in snow" asks for at once. Nothing for a description or a word just begun. */
export function partsOf(text: string): string[] {
    const parts = isDescription(text) ? [] : text.split(LINK);
    return parts.length === 2 && parts.every((part) => part.length > 2) ? parts : [];
}
