const {randomUUID} = require('node:crypto');
const {Router} = require('express');
const {
  getAttachmentLimits,
  presentAttachment,
} = require('../domain/attachments');
const {canReadDocument} = require('../domain/documentActions');
const {HttpError} = require('../HttpError');

const router = Router();

const canReadAttachment = (organization, attachment, memberId) =>
  attachment.isShared ||
  attachment.uploaderId === memberId ||
  [...organization.documents.values()].some(
    document =>
      document.attachmentIds.includes(attachment.id) &&
      canReadDocument(document, memberId),
  );

router.post(
  '/attachments',
  ({organization, memberId, body, files: [file]}, response) => {
    if (file.size > getAttachmentLimits(organization).maxAttachmentBytes) {
      throw new HttpError(413, 'attachment_too_large');
    }
    const attachment = {
      id: randomUUID(),
      name: body.name,
      mimeType: file.mimetype,
      bytes: file.buffer,
      uploaderId: memberId,
    };
    organization.attachments.set(attachment.id, attachment);
    response.reply(presentAttachment(attachment));
  },
);

router.get('/attachments/:id', ({organization, memberId, params}, response) => {
  const attachment = organization.attachments.get(params.id);
  if (!attachment) {
    throw new HttpError(404, 'not_found');
  }
  if (!canReadAttachment(organization, attachment, memberId)) {
    throw new HttpError(403, 'forbidden');
  }
  response.type(attachment.mimeType).send(attachment.bytes);
});

module.exports = router;
