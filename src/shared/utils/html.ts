/** Users' text as it may stand between the tags of a printed page. */
export const htmlText = (text: string): string => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
