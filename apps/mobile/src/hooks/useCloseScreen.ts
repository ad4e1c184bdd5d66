import { router, useNavigation } from "expo-router";

import { useIsOnboarded } from "./useToday";

/** Returns a function that goes back, or to the first screen after a deep link. A second call does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const isOnboarded = useIsOnboarded();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(isOnboarded ? "/" : "/onboarding");
  };
}
