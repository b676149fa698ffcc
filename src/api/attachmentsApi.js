import {ApiError} from './ApiError';
import {buildPath} from './buildPath';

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
