/** Follows `/sync` from its first page and keeps the latest of each task, event and media item. */
export function follower() {
  const held = { tasks: new Map(), events: new Map(), media: new Map() };
  const state = {
    ...held,
    cursor: '',
    resets: 0,
    /** `getPage(since)` fetches one page. */
    async catchUp(getPage) {
      for (let more = true; more;) {
        const page = await getPage(state.cursor);
        if (page.reset) state.resets++;
        for (const [list, records] of Object.entries(held)) {
          if (page.reset) records.clear();
          for (const record of page[list] ?? []) records.set(record.id, record);
        }
        state.cursor = page.cursor;
        more = page.more;
      }
    },
  };
  return state;
}
