import { renderDocumentShell } from './documentShell';

describe('renderDocumentShell', () => {
  it('allows only inline styles and data: images', () => {
    const html = renderDocumentShell({ title: 'Job Report', paperSize: 'letter', sheets: [] });

    expect(html).toContain(`"default-src 'none'; style-src 'unsafe-inline'; img-src data:"`);
  });

  it.each([
    ['letter', 848],
    ['a4', 825],
  ] as const)('sets the viewport of %s to %i px', (paperSize, expectedWidthPx) => {
    const html = renderDocumentShell({ title: 'Job Report', paperSize, sheets: [] });

    expect(html).toContain(`<meta name="viewport" content="width=${expectedWidthPx}" />`);
  });

  it('escapes the title in the CSS of the running footer', () => {
    const html = renderDocumentShell({ title: '"</style>', paperSize: 'letter', sheets: [] });

    expect(html).toContain('content: "\\22 \\3c /style>";');
  });
});
