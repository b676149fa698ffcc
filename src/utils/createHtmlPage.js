import {PAGE_COLORS} from '../theme/colors';
import {sanitizeHtml} from './sanitizeHtml';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'none'; base-uri 'none'";

const createStyleSheet = ({fontSize, padding}) => `
  html { background: ${PAGE_COLORS.background}; -webkit-text-size-adjust: 100%; }
  body { margin: 0; color: ${PAGE_COLORS.text}; font: ${fontSize}px/1.55 Pretendard, -apple-system, system-ui, sans-serif;
    word-break: keep-all; overflow-wrap: break-word; }
  main { display: flow-root; padding: ${padding}px; overflow-x: auto; }
  p { margin: 0 0 0.75em; }
  main > :last-child { margin-bottom: 0; }
  img { max-width: 100%; height: auto; }
  pre { white-space: pre-wrap; }
  .table-scroller { overflow-x: auto; margin-bottom: 0.75em; }
  table { border-collapse: collapse; min-width: 100%; font-size: 0.9em; }
  th, td { border: 1px solid ${PAGE_COLORS.border}; padding: 6px 8px; }
  th { background: ${PAGE_COLORS.tableHeader}; font-weight: 600; }`;

/** Wraps the server's `bodyHtml` in a page that runs no script and loads nothing. */
export const createHtmlPage = (bodyHtml, {fontScale, padding = 0}) => {
  // Sanitized HTML has "<" only where a tag starts, so these replacements match only tags.
  const content = sanitizeHtml(bodyHtml)
    .replace(/<table/g, '<div class="table-scroller"><table')
    .replace(/<\/table>/g, '</table></div>');
  return `<!doctype html><html><head><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${createStyleSheet({fontSize: 15 * fontScale, padding})}</style></head><body><main>${content}</main></body></html>`;
};
