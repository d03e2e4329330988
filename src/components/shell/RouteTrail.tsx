// Tells crash reports which route is in view.
import { useNavigationContainerRef } from 'expo-router';
import type { NavigationContainerRef, ParamListBase } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useServices } from '@/services/services';

export function RouteTrail() {
  const { noteRoute } = useServices();
  const navigation = useNavigationContainerRef() as NavigationContainerRef<ParamListBase>;
  useEffect(() => {
    function note() {
      const route = navigation.getCurrentRoute();
      if (route) noteRoute?.(route.name);
    }
    note();
    return navigation.addListener('state', note);
  }, [navigation, noteRoute]);
  return null;
}
