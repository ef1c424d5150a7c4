import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export interface Html {
    markup: string;
}

type Part = Html | Html[] | string | number | false | undefined;

function render(part: Part): string {
    if (part === false || part === undefined) return '';
    if (Array.isArray(part)) return part.map(render).join('');
    return typeof part === 'object' ? part.markup : escapeHtml(String(part));
}

/** Whatever is put into the template stays text, unless it is `Html` itself. */
export const html = (template: TemplateStringsArray, ...parts: Part[]): Html => ({
    markup: String.raw(
        { raw: template.map((text) => text.replace(/\n\s*/g, '\n')) },
        ...parts.map(render)
    ),
});
