// What a history must end as, worked out from what people did and from none of the app's rules.
// Every version of an entry has a number of its own, which travels in its note.

interface Version {
  number: number;
  /** Someone saw it and edited it. */
  isReplaced: boolean;
  /** Made on a device whose clock was right, or had been corrected since it went wrong. */
  isTimedRight: boolean;
}

interface Story {
  author: number;
  versions: Version[];
  deletedBy: Set<number>;
}

export type Shown = { id: string; note: string }[];

export class Model {
  private readonly stories = new Map<string, Story>();
  private count = 0;

  /** Returns the new version's note. `seen` is the note of the version that was edited. */
  save(device: number, id: string, isTimedRight: boolean, seen?: string) {
    const story = this.stories.get(id) ?? { author: device, versions: [], deletedBy: new Set() };
    this.stories.set(id, story);
    for (const version of story.versions) version.isReplaced ||= String(version.number) === seen;
    story.versions.push({ number: ++this.count, isReplaced: false, isTimedRight });
    return String(this.count);
  }

  delete(device: number, id: string) {
    this.stories.get(id).deletedBy.add(device);
  }

  /** What holds at every moment: a device shows what it logged, once, and not what it deleted. */
  faultsOn(device: number, shown: Shown) {
    return [...this.stories].flatMap(([id, { author, deletedBy }]) => {
      const copies = shown.filter((entry) => entry.id === id).length;
      if (copies > 1) return `device ${device} shows ${id} twice`;
      if (copies === 1) return deletedBy.has(device) ? `device ${device} shows deleted ${id}` : [];
      return author === device && deletedBy.size === 0 ? `device ${device} has lost ${id}` : [];
    });
  }

  faultsAtEnd(shown: Shown) {
    const living = [...this.stories].filter(([, { deletedBy }]) => deletedBy.size === 0);
    if (shown.length > living.length) return ['an entry is doubled, or back from being deleted'];
    return living.flatMap(([id, { versions }]) => {
      // With a wrong clock in play, any edit that nobody went on to change may win.
      const mayWin = versions.every(({ isTimedRight }) => isTimedRight)
        ? versions.slice(-1)
        : versions.filter(({ isReplaced }) => !isReplaced);
      const note = shown.find((entry) => entry.id === id)?.note;
      if (!note) return `${id} is lost`;
      return mayWin.some(({ number }) => String(number) === note)
        ? []
        : `${id} ends as old version ${note}`;
    });
  }
}
