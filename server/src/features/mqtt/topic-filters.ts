/** Whether a topic falls under a filter, in which `+` is any one level and `#` all the rest. */
export function isUnder(filter: string, topic: string): boolean {
  const [wanted, levels] = [filter.split('/'), topic.split('/')];
  const fixed = wanted.filter(level => level !== '#');
  const fits = filter.endsWith('#')
    ? levels.length >= fixed.length
    : levels.length === fixed.length;
  return fits && fixed.every((level, at) => level === '+' || level === levels[at]);
}
