import type { Report, ReportQuery } from '@domain/api/reports';
import type { View } from '../../platform/scope';
import { reportBacklog } from './backlog';
import { reportCompliance } from './compliance';
import { reportFailures, reportMembers, reportRules } from './rankings';
import { requireSubject, type Subject } from './subject';
import { reportThroughput } from './throughput';

type EquipmentFigure = 'timeBetweenFailures' | 'assets' | 'rules' | 'compliance';

async function reportWork(
  subject: Subject,
): Promise<Omit<Report, EquipmentFigure | keyof Subject['period']>> {
  return {
    ...(await reportThroughput(subject)),
    backlog: await reportBacklog(subject),
    members: await reportMembers(subject),
  };
}

async function reportEquipment(subject: Subject): Promise<Pick<Report, EquipmentFigure>> {
  return {
    ...(await reportFailures(subject)),
    rules: await reportRules(subject),
    compliance: await reportCompliance(subject),
  };
}

export async function compileReport(view: View, query: ReportQuery): Promise<Report> {
  const subject = await requireSubject(view, query);
  // Two queries at a time leave a reader free for everyone else.
  const [work, equipment] = await Promise.all([reportWork(subject), reportEquipment(subject)]);
  return { ...subject.period, ...work, ...equipment };
}
