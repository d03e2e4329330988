// The app opens on Today once there is a pet to feed, so that a usual meal is one tap away.
import { Redirect } from 'expo-router';
import { useHasPets } from '@/hooks/useClient';
import { links } from '@/links';

export default function Start() {
  return <Redirect href={useHasPets() ? links.today : links.pets} />;
}
