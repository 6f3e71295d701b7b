export const enums = {
  status: {
    open: 'Open',
    in_progress: 'In progress',
    on_hold: 'On hold',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  priority: { low: 'Low', medium: 'Medium', high: 'High', urgent: 'Urgent' },
  alertKind: { threshold: 'Past a threshold', offline: 'No readings' },
  source: { manual: 'Manual', sensor: 'Sensor' },
  role: { admin: 'Admin', manager: 'Manager', technician: 'Technician' },
  memberStatus: { active: 'Active', invited: 'Invited', deactivated: 'Deactivated' },
  comparator: { gt: 'Above', gte: 'At least', lt: 'Below', lte: 'At most' },
  assignMode: { fixed: 'Fixed member', least_open: 'Least busy', round_robin: 'In turn' },
} as const;
