import {parseDocumentLink} from './links';

it.each([
  ['dojang://approval/42', '42'],
  ['Dojang://Approval/Ab%2F1/?from=sms', 'Ab/1'],
  ['dojang://approval/42/approve', null],
  ['dojang://approval/%2E%2E', null],
  ['dojang://approval/%E0', null],
  ['dojang://approval/', null],
  ['https://approval/42', null],
  [null, null],
])('reads %s as the document %s', (url, documentId) => {
  expect(parseDocumentLink(url)).toBe(documentId);
});
