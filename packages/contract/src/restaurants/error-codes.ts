export type RestaurantErrorCode = 'restaurant_suspended';
