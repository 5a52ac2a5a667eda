"""Who may call each operation and send each socket event. A new one needs an entry here."""

# The calls name the records of OWNER, a driver, in every path, query and body that can.
ANONYMOUS = "anonymous"
API_KEY = "api_key"
OTHER_DRIVER = "other_driver"
OWNER = "owner"
DISPATCHER = "dispatcher"
CALLERS = (ANONYMOUS, API_KEY, OTHER_DRIVER, OWNER, DISPATCHER)

_OPERATIONS_BY_CALLERS = {
    CALLERS: "get_config get_health refresh_tokens sign_in",
    (API_KEY,): "create_passenger_rating get_vehicle_positions verify_staff_token",
    (OTHER_DRIVER, OWNER, DISPATCHER): """
        change_own_password create_deletion_request get_current_user get_own_deletion_request
        get_pending_messages get_route get_staff_token get_user_photo list_notifications
        list_reports list_routes mark_notifications_read send_message sign_out update_current_user
    """,
    (OTHER_DRIVER, OWNER): """
        get_own_metrics get_today list_own_past_shifts list_own_ratings list_recent_accounts
        sync_writes
    """,
    (OWNER,): """
        acknowledge_message create_arrival create_fare create_passenger_count create_report
        end_trip start_shift start_trip
    """,
    (OWNER, DISPATCHER): """
        create_fare_void end_shift get_report get_shift get_shift_estimates get_trip list_dues
        list_messages list_shift_fares list_trip_fares mark_thread_read
    """,
    (DISPATCHER,): """
        cancel_shift change_shift_vehicle clear_shift_flag complete_deletion_request
        correct_due_account count_shifts create_driver create_due_reminder create_gtfs_import
        create_route create_settlement create_shift create_shift_series create_vehicle
        delete_driver_photo delete_route export_dues_csv get_audience get_board get_broadcast
        get_deletion_request get_deletion_summary get_driver get_due_account get_dues_summary
        get_report_summary get_thread get_vehicle list_account_history list_broadcasts
        list_deletion_requests list_drivers list_due_accounts list_flagged_shifts
        list_gtfs_imports list_message_receipts list_route_summaries list_settlements list_shifts
        list_threads list_vehicles pause_account_reminders preview_route preview_shifts
        reassign_shift reply_to_report reset_driver_password resolve_report
        resume_account_reminders reverse_settlement send_dues_email unlock_driver update_driver
        update_route update_vehicle upload_driver_photo
    """,
}

OPERATION_RULES = {
    operation_id: callers
    for callers, operation_ids in _OPERATIONS_BY_CALLERS.items()
    for operation_id in operation_ids.split()
}

EVENT_RULES = {"location:update": (OWNER,), "message:ack": (OWNER,)}
