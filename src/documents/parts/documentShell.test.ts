import { buildDocumentOptions } from '../../../test/documents/builders/buildDocumentOptions';
import { renderDocumentShell } from './documentShell';

describe('renderDocumentShell', () => {
  it('allows only inline styles and data: images', () => {
    const html = renderDocumentShell({ title: 'Job Report', sheets: [] }, buildDocumentOptions());

    expect(html).toContain(`"default-src 'none'; style-src 'unsafe-inline'; img-src data:"`);
  });

  it.each([
    ['letter', 848],
    ['a4', 825],
  ] as const)('sets the viewport of %s to %i px', (paperSize, expectedWidthPx) => {
    const html = renderDocumentShell(
      { title: 'Job Report', sheets: [] },
      buildDocumentOptions({ paperSize }),
    );

    expect(html).toContain(`<meta name="viewport" content="width=${expectedWidthPx}" />`);
  });

  it('escapes the title in the CSS of the running footer', () => {
    const html = renderDocumentShell({ title: '"</style>', sheets: [] }, buildDocumentOptions());

    expect(html).toContain('content: "\\22 \\3c /style>";');
  });
});
