<resources>
    <string name="app_name">Sketchweek</string>
    <string name="shortcut_today">Today</string>
    <string name="shortcut_add_event">Add event</string>
    <string name="widget_week">Week</string>
    <string name="widget_week_description">Your whole week at a glance</string>
    <string name="widget_today">Today</string>
    <string name="widget_today_description">What’s on now and later today</string>
    <string name="widget_next_event">Next event</string>
    <string name="widget_next_event_description">What’s next, when and where</string>
    <string name="widget_next_time">Next · %1$s</string>
    <string name="widget_no_timetable">Choose a timetable in the app</string>
</resources>
