interface HasStats {
  getStats(): Promise<Map<unknown, any>>;
}

/** Adds a field up over the entries of one type. Fields vary by platform; a missing one is 0. */
export async function sumOfStat(source: HasStats, type: string, field: string) {
  const report = await source.getStats().catch(() => new Map());
  return [...report.values()]
    .filter(entry => entry.type === type)
    .reduce((sum: number, entry) => sum + Number(entry[field] ?? 0), 0);
}

export const microphoneLevel = (sender: HasStats) =>
  sumOfStat(sender, 'media-source', 'audioLevel');
