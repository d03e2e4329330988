// Where Apple's or Google's answer lands. Welcome is waiting for it, so this only steps aside:
// a pop-up hands its address to the window that opened it, and on Android, where the router
// hears the link too, Welcome is the screen behind.
import { useFocusEffect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { goBack, links } from '@/links';

function returnToWelcome() {
  maybeCompleteAuthSession();
  goBack(links.welcome);
}

export default function ProviderReturn() {
  useFocusEffect(returnToWelcome);
  return null;
}
