import { pipeline } from 'node:stream/promises';
import { derivedId } from '../database/derivedId.js';
import { statement } from '../database/statement.js';
import { orNotFound } from '../http/problem.js';
import { hashOf } from '../sign-in/tokens.js';

const SLICE_BYTES = 256 * 1024;

/** A file's id follows from its content, so a correction that keeps the file keeps the phone's copy. */
export function identifyFiles(resultId, files) {
  const identified = files.map(({ data, title, contentType }) => {
    const id = derivedId(resultId, title, hashOf(data));
    const path = `/results/${resultId}/attachments/${id}`;
    return [id, { data, description: { id, title, contentType, size: data.length, path } }];
  });
  return [...new Map(identified).values()];
}

export async function storeFiles({ database: { Attachment }, transaction }, resultId, files) {
  for (const {
    data,
    description: { id },
  } of files) {
    if (await Attachment.count({ where: { id }, transaction })) continue;
    await Attachment.create({ id, resultId, bytes: data }, { returning: false, transaction });
  }
}

const READ_SLICE = statement(`
  SELECT substring(bytes FROM $offset::int + 1 FOR ${SLICE_BYTES}) AS slice FROM attachments WHERE id = $id`);

export async function openAttachment(database, patientId, { id: resultId, attachmentId: id }) {
  const result = await database.Result.findOne({
    attributes: ['attachments'],
    where: { id: resultId, patientId, published: true },
  });
  const file = orNotFound(result?.attachments.find((attachment) => attachment.id === id));

  // A slice at a time, so that a slow phone ties up neither memory nor a connection.
  async function* slices() {
    for (let offset = 0; offset < file.size; offset += SLICE_BYTES) {
      const [{ slice }] = await database.run(READ_SLICE, { id, offset });
      yield slice;
    }
  }
  return { ...file, slices };
}

export async function sendAttachment(response, { contentType, size, slices }) {
  response.attachment().set({ 'Content-Type': contentType, 'Content-Length': size });
  await pipeline(slices, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
