import type { Settings } from '../../shared/settings.ts';

export function isInServiceArea(
  _settings: Pick<Settings, 'SERVICE_AREA_FILE'>,
  _point: { lat: number; lon: number },
): boolean {
  return true;
}
