// The route by which the owner's app tells of a purchase, a renewal or an end.
import { billingStatus } from '@core/api/subscription';
import { callerOf } from '../http/bearer';
import { givesNothing, type Routes } from '../http/schemas';
import { storeSubscription } from '../pro/purchases';

export const subscriptionRoutes: Routes = (app, services, done) => {
  app.put(
    '/household/subscription',
    givesNothing('Tell of a subscription, for its store to confirm', { body: billingStatus }),
    async (request, reply) => {
      await storeSubscription(services, callerOf(request), request.body);
      return reply.status(204).send();
    },
  );
  done();
};
