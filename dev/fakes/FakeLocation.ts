import type { Coordinates } from '../../src/services/geo';
import type { Location, PermissionStatus } from '../../src/services/location';

export const SIMULATED_POSITION: Coordinates = { lat: 52.39, lng: 13.06 };

export class FakeLocation implements Location {
  permission: PermissionStatus = 'undetermined';
  promptResult: PermissionStatus = 'granted';
  position: Coordinates | null = SIMULATED_POSITION;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async getPosition(): Promise<Coordinates | null> {
    return this.permission === 'granted' ? this.position : null;
  }
}
