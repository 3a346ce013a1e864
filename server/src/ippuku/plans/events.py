"""Socket events that every device of both members receives."""

from ippuku.core.schemas import SocketEvent
from ippuku.plans.schemas import PlanDetails


class PlanNewEvent(SocketEvent):
    event_name = "plan:new"

    plan: PlanDetails


class PlanUpdateEvent(SocketEvent):
    event_name = "plan:update"

    plan: PlanDetails
