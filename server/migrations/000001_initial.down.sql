DROP TABLE
    chat_messages, favourite_recipes, meal_plan_entries, shopping_items, pantry_events,
    cook_deductions, cook_sessions, pantry_items, line_corrections, receipt_lines, receipts,
    applied_mutations, rate_limit_counters, password_resets, sessions, users, households;
