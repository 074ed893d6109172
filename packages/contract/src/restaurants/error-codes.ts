export type RestaurantErrorCode =
  | 'restaurant_suspended'
  | 'restaurant_sign_up_closed'
  | 'email_not_confirmed'
  | 'already_staff'
  | 'last_owner'
  | 'staff_limit_exceeded'
  | 'edit_conflict'
  | 'draft_changed'
  | 'draft_limit_exceeded'
  | 'correction_changes_allergens'
  | 'menu_not_published'
  | ImportErrorCode;

export type ImportErrorCode = 'file_too_large' | 'too_many_dishes' | 'unreadable_file' | 'no_dishes';
