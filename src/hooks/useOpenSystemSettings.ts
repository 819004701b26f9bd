import { useAction } from './useAction';
import { useServices } from './useServices';

export function useOpenSystemSettings(): () => void {
  const services = useServices();
  return useAction(
    () => services.openSystemSettings(),
    'Open your phone’s Settings and choose Weltwise.',
  ).run;
}
