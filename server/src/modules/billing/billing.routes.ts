import { defineRoute } from '../../http/defineRoute.js';
import { userSchema } from '../users/users.schemas.js';
import {
  appleNotificationSchema,
  currentSubscriptionSchema,
  googleNotificationQuerySchema,
  googleNotificationSchema,
  purchaseInputSchema,
} from './billing.schemas.js';
import { getCurrentSubscription, handleNotification, recordPurchase } from './billing.service.js';

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/subscription',
    operationId: 'getSubscription',
    summary: "The member's subscription that ends last",
    access: 'member',
    response: currentSubscriptionSchema,
    handler: ({ context, viewer }) => getCurrentSubscription(context, viewer.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/purchases',
    operationId: 'recordPurchase',
    summary: 'Validates a store receipt and returns the member with the resulting entitlement',
    access: 'member',
    body: purchaseInputSchema,
    response: userSchema,
    handler: ({ context, viewer, body }) => recordPurchase(context, viewer.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/billing/apple/notifications',
    operationId: 'receiveAppleNotification',
    summary: 'Receives an App Store Server Notification, version 2',
    access: 'public',
    body: appleNotificationSchema,
    handler: ({ context, body }) => handleNotification(context, 'apple', body.signedPayload),
  }),
  defineRoute({
    method: 'post',
    path: '/billing/google/notifications',
    operationId: 'receiveGoogleNotification',
    summary: 'Receives a Google Play developer notification from Pub/Sub',
    access: 'public',
    query: googleNotificationQuerySchema,
    body: googleNotificationSchema,
    handler: ({ context, query, body }) =>
      handleNotification(context, 'google', body.message.data, query.token),
  }),
];
