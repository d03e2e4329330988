export const crash = {
  crash: {
    title: 'Something went wrong',
    screen:
      'Nothing you logged is lost. Try this screen again, or carry on in the rest of the app.',
    app: 'Nothing you logged is lost. If trying again does not help, close and reopen Tuckwell.',
    appSignedIn: 'Nothing you logged is lost. If trying again does not help, sign out and back in.',
    toToday: 'Go to Today',
  },
  notLoaded: {
    loading: 'Loading…',
    title: 'This screen did not load',
    text: 'Check your connection and try again.',
    textSignedIn:
      'Check your connection and try again. Nothing is lost, and meals can still be fed from Today.',
    reload: 'Reload Tuckwell',
  },
};
