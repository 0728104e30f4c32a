import { findOccurrenceAfter, type RuleSchedule } from './reminderSchedule';

/** iOS keeps this many pending notifications, and does not document which ones it drops. */
export const MAX_PENDING_NOTIFICATIONS = 64;
/** Stays below MAX_PENDING_NOTIFICATIONS with the renewal notice added. */
const MAX_QUEUED_OCCURRENCES = 60;

interface NotificationPlan {
  /** Ascending, by rule id. */
  occurrences: Map<string, Date[]>;
  /** The earliest occurrence that did not fit; null when all did. */
  renewalAt: Date | null;
}

type PlannedRule = RuleSchedule & { id: string };

interface Candidate {
  rule: PlannedRule;
  occurrence: Date;
}

/** The id breaks ties, so that the same rules always give the same plan. */
function compareCandidates(first: Candidate, second: Candidate): number {
  const differenceMs = first.occurrence.getTime() - second.occurrence.getTime();
  return differenceMs || (first.rule.id < second.rule.id ? -1 : 1);
}

function listCandidate(rule: PlannedRule, after: Date): Candidate[] {
  const occurrence = findOccurrenceAfter(rule, after);
  return occurrence ? [{ rule, occurrence }] : [];
}

/** Queues the next occurrence of each rule, soonest first, and then the soonest further ones. */
export function planNotifications(rules: PlannedRule[], now: Date): NotificationPlan {
  const nextCandidates = rules.flatMap((rule) => listCandidate(rule, now)).sort(compareCandidates);
  const queued = nextCandidates.slice(0, MAX_QUEUED_OCCURRENCES);
  const omitted = [
    ...nextCandidates.slice(MAX_QUEUED_OCCURRENCES, MAX_QUEUED_OCCURRENCES + 1),
    ...queued.flatMap(({ rule, occurrence }) => listCandidate(rule, occurrence)),
  ].sort(compareCandidates);

  while (queued.length < MAX_QUEUED_OCCURRENCES) {
    const candidate = omitted.shift();
    if (!candidate) break;
    queued.push(candidate);
    omitted.push(...listCandidate(candidate.rule, candidate.occurrence));
    omitted.sort(compareCandidates);
  }

  const occurrences = new Map<string, Date[]>();
  for (const { rule, occurrence } of queued) {
    occurrences.set(rule.id, [...(occurrences.get(rule.id) ?? []), occurrence]);
  }
  return { occurrences, renewalAt: omitted[0]?.occurrence ?? null };
}
