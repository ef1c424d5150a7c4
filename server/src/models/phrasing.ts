/** "A boy jumps off a pier" describes a scene, where "dog in snow" names a subject. */
export const isDescription = (text: string): boolean => text.trim().split(/\s+/).length >= 5;
