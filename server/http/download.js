import contentDisposition from 'content-disposition';

/** Answers with a stream as a file to save, which a browser will not run as a page. */
export const sendDownload = (reply, stream, { fileName, mimeType, sizeBytes }) =>
  reply
    .type(mimeType)
    .headers(sizeBytes === undefined ? {} : { 'content-length': sizeBytes })
    .header('content-disposition', contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]|%/g, '_') }))
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(stream);
