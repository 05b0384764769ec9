/** The entry point of debug builds: the device's services with a fake store and fake push. */
import { DevSettings } from 'react-native';
import { createDeviceServices } from '../src/native/createDeviceServices';
import { registerApp } from '../src/native/registerApp';
import { FakeBilling, type BillingOutcome } from './fakes/FakeBilling';
import { FakePush } from './fakes/FakePush';

const BILLING_OUTCOMES: BillingOutcome[] = ['purchased', 'pending', 'cancelled', 'refused', 'unavailable'];

const deviceServices = createDeviceServices();
const billing = new FakeBilling(deviceServices.storage);

for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Store answer: ${outcome}`, () => {
    billing.outcome = outcome;
  });
}
DevSettings.addMenuItem('Approve pending purchases', () => billing.approvePendingPurchases());

registerApp({ ...deviceServices, billing, push: new FakePush() });
