import {FilterXSS, safeAttrValue} from 'xss';

const TAGS =
  `a b big blockquote br caption center cite code col colgroup dd del div dl dt em figcaption figure
  font h1 h2 h3 h4 h5 h6 hr i img ins li mark ol p pre s section small span strike strong sub sup table tbody td
  tfoot th thead tr u ul`.split(/\s+/);
const ATTRIBUTES =
  `align alt bgcolor border cellpadding cellspacing color colspan dir height rowspan size span
  start style type valign width`.split(/\s+/);
const INLINE_IMAGE =
  /^data:image\/(png|jpeg|gif|webp|bmp);base64,[a-z0-9+/=\s]*$/i;
const CSS_RESOURCE = /url\s*\(|image-set|\\/i;

const filter = new FilterXSS({
  allowList: {
    ...Object.fromEntries(TAGS.map(tag => [tag, ATTRIBUTES])),
    img: [...ATTRIBUTES, 'src'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: [
    'script',
    'style',
    'title',
    'iframe',
    'object',
    'svg',
    'template',
    'xml',
  ],
  css: {onAttr: (name, value) => (CSS_RESOURCE.test(value) ? '' : undefined)},
  safeAttrValue: (tag, name, value, cssFilter) => {
    if (name === 'src') {
      return INLINE_IMAGE.test(value) ? value : '';
    }
    return safeAttrValue(tag, name, value, cssFilter);
  },
});

/** Keeps text, layout and inline images. Removes scripts, links and anything that would load. */
export const sanitizeHtml = html => filter.process(html);
