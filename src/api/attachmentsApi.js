import {ApiError} from './ApiError';
import {buildPath} from './buildPath';
import {attachmentSchema} from './schemas';

/** Downloads `attachment` unless it is already on the device, and resolves to its path. */
export const downloadAttachment = async (
  {apiClient, downloads, tokenStore, platform: {fileSystem}},
  attachment,
  {signal, onProgress},
) => {
  const path = await downloads.getPath(attachment);
  if (await fileSystem.exists(path)) {
    return path;
  }
  const data = await apiClient.request({
    path: buildPath`/attachments/${attachment.id}`,
    responseType: fileSystem.binaryResponseType,
    isHtmlExpected:
      /html/i.test(attachment.mimeType) || /\.html?$/i.test(attachment.name),
    signal,
    onProgress,
  });
  try {
    await fileSystem.writeResponse(path, data);
  } catch {
    await fileSystem.remove(path);
    throw new ApiError('storage_failed');
  }
  // The session can end, and wipe the directory, while the file is being written.
  if (!tokenStore.get()) {
    await fileSystem.remove(path);
    throw new ApiError('cancelled');
  }
  return path;
};

/** Uploads `file`, which is `{path, name, mimeType}`, and resolves to the attachment. */
export const uploadAttachment = async (
  {apiClient, platform: {fileSystem}},
  file,
  {signal, onProgress},
) => {
  // On iOS, a request with an unreadable file never settles.
  if (!(await fileSystem.exists(file.path))) {
    throw new ApiError('file_missing');
  }
  const data = new FormData();
  data.append('name', file.name);
  data.append('file', await fileSystem.createFormPart(file));
  return apiClient.request({
    method: 'post',
    path: '/attachments',
    // Android refuses form parts under axios's default type. The platform adds the boundary.
    headers: {'Content-Type': 'multipart/form-data'},
    data,
    writeId: file.path,
    schema: attachmentSchema,
    isBackground: true,
    signal,
    onProgress,
  });
};
