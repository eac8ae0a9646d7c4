from django.utils import timezone
from icalendar import Calendar, Event

from apps.meetings.models import Meeting


def build_ics(meeting: Meeting) -> str:
    event = Event()
    # A calendar that imports the same uid again updates its event.
    event.add("uid", f"{meeting.id}@millrace")
    event.add("dtstamp", timezone.now())
    event.add("dtstart", meeting.start_at)
    event.add("dtend", meeting.end_at)
    event.add("summary", meeting.title)
    event.add("location", meeting.location)
    event.add("status", "CANCELLED" if meeting.cancelled_at else "CONFIRMED")

    calendar = Calendar()
    calendar.add("prodid", "-//Millrace//Meetings//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical()).decode()
