let frame;

/** The browser's print dialog saves the page as a PDF. */
export async function sharePdf(html, title) {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html, hidden: true });
    frame.onload = () => frame.contentWindow.print();
    document.body.append(frame);
}

/** Desktop browsers have no share sheet, so screens offer only Copy. */
export const shareText = null;

export async function shareCsv(bytes, download) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download }).click();
    URL.revokeObjectURL(href);
}
