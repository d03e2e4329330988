// Signing in with Apple or Google. Each allows only a few wordings on its button.
export const providers = {
  providers: {
    apple: 'Continue with Apple',
    google: 'Continue with Google',
    notAccepted: 'That sign-in did not go through. Try again, or use your e-mail.',
    popUpBlocked:
      'Your browser blocked the sign-in window. Allow pop-ups for Tuckwell, or use your e-mail.',
    noBrowser: 'This phone could not open a browser to sign in with. Use your e-mail instead.',
  },
};
