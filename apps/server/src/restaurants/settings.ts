import { z } from 'zod';

export const restaurantSettingsShape = {
  /** `closed` refuses new restaurants. Existing restaurants and their invitations keep working. */
  RESTAURANT_SIGN_UP: z.enum(['open', 'closed']).default('open'),
};
