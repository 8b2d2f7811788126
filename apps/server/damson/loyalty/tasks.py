from damson.core.jobs import Schedule

SCHEDULE: Schedule = {}
