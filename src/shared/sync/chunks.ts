/** Android fails to read values above about 2 MB, and a small chunk is cheap to rewrite. */
const MAX_CHUNK_LENGTH = 100_000;

export interface RepackedChunks<Row> {
  chunks: Row[][];
  changedIndexes: number[];
}

/** Applies a delta to chunked rows, and reports the chunks that must be stored again. */
export function repackChunks<Row extends { id: string }>(
  previousChunks: Row[][],
  changedRows: Row[],
  deletedIds: string[],
): RepackedChunks<Row> {
  const replacedIds = new Set([...deletedIds, ...changedRows.map(row => row.id)]);
  const chunks = [...previousChunks];
  const changedIndexes = chunks.flatMap((chunk, index) =>
    index === chunks.length - 1 || chunk.some(row => replacedIds.has(row.id)) ? [index] : [],
  );
  const unchangedRows = changedIndexes.flatMap(index =>
    chunks[index]!.filter(row => !replacedIds.has(row.id)),
  );

  const packedChunks: Row[][] = [];
  let chunkLength = Infinity;
  for (const row of [...unchangedRows, ...changedRows]) {
    const rowLength = JSON.stringify(row).length;
    if (chunkLength + rowLength > MAX_CHUNK_LENGTH) {
      packedChunks.push([]);
      chunkLength = 0;
    }
    packedChunks[packedChunks.length - 1]!.push(row);
    chunkLength += rowLength;
  }

  // Further rows fill the chunks that deletions emptied, and then new ones.
  for (let index = 0; changedIndexes.length < packedChunks.length; index++) {
    if (!chunks[index]?.length && !changedIndexes.includes(index)) changedIndexes.push(index);
  }
  changedIndexes.forEach((chunkIndex, packedIndex) => {
    chunks[chunkIndex] = packedChunks[packedIndex] ?? [];
  });
  return { chunks, changedIndexes };
}
