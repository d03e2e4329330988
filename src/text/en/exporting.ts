export const exporting = {
  exporting: {
    yourData: 'Your data',
    title: 'Export data',
    hint: 'All your history, as CSV or JSON',
    intro: 'Your records are yours to keep. Each file covers every pet, from the first day.',
    which: 'What to export',
    forSpreadsheets: 'For a spreadsheet · CSV',
    wholeHousehold: 'The whole household · JSON',
    kinds: {
      weights: {
        title: 'Weights',
        holds: 'Every weigh-in, with its note',
        fileName: 'Tuckwell weights {{day}}',
        none: 'Log a weight, and it will be here to take.',
      },
      feeding: {
        title: 'Feeding',
        holds: 'Meals, treats and supplements',
        fileName: 'Tuckwell feeding {{day}}',
        none: 'Log a meal, and it will be here to take.',
      },
      bodyChecks: {
        title: 'Body checks',
        holds: 'Each score and its answers',
        fileName: 'Tuckwell body checks {{day}}',
        none: 'After a pet’s first body check, it will be here to take.',
      },
      plans: {
        title: 'Plans',
        holds: 'Each goal and budget, and why',
        fileName: 'Tuckwell plans {{day}}',
        none: 'A pet’s first plan comes with its first weigh-in.',
      },
      household: {
        title: 'Everything',
        holds: 'All that, plus pets, foods and people',
        fileName: 'Tuckwell household {{day}}',
      },
    },
    share: { csv: 'Share or save CSV', json: 'Share or save JSON', again: 'Share it again' },
    download: { csv: 'Download CSV', json: 'Download JSON', again: 'Download it again' },
    stages: {
      starting: 'Getting ready…',
      fetching: 'Fetching history…',
      writing: 'Writing the file…',
    },
    soFar: '{{done}} of {{total}}',
    ready_zero: 'Your file is ready',
    ready_one: '1 record is in your file',
    ready_other: '{{figure}} records are in your file',
    empty: 'Nothing to export yet',
    failed: 'No file was made',
    notWritten: 'The file could not be written. Check that this device has room, then try again.',
    notHandedOver: 'The file is ready, but could not be shared. Try again.',
    offline: 'Exporting needs a connection',
    offlineText_zero:
      'This device does not keep all of your history. Try again when you are online.',
    offlineText_one: 'Once you are online, the 1 change waiting on this device will be included.',
    offlineText_other:
      'Once you are online, the {{count}} changes waiting on this device will be included.',
    leftOut_one: '1 change on this device was not saved, so no export includes it.',
    leftOut_other: '{{count}} changes on this device were not saved, so no export includes them.',
    seeLeftOut: 'See what was not saved',
    noPets: 'No history yet',
    noPetsText:
      'Once there is a pet here, you can take its weights, feeding, body checks and plans with you. For now, the file holds only your account and household.',
  },
};
