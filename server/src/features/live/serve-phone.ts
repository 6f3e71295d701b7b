import { clientMessageSchema, liveCloseCodes, type ClientMessage } from '@domain/api/live';
import { SECOND } from '@domain/durations';
import type { WebSocket } from '@fastify/websocket';
import { attempt } from 'es-toolkit';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { identifyCaller } from '../accounts/identify-caller';
import { authenticate } from '../accounts/sessions';
import { Phone } from './phone';
import type { Rooms } from './rooms';

const HELLO_TIMEOUT = 10 * SECOND;
const INTERNAL_ERROR = 1011;

type Hello = Extract<ClientMessage, { type: 'hello' }>;

function readMessage(data: Buffer): ClientMessage | undefined {
  const [, json] = attempt((): unknown => JSON.parse(data.toString()));
  return clientMessageSchema.safeParse(json).data;
}

export function servePhone(services: Services, rooms: Rooms, socket: WebSocket): void {
  const deadline = setTimeout(() => socket.terminate(), HELLO_TIMEOUT).unref();
  let hasGreeted = false;
  let phone: Phone | undefined;
  let watchedSensorIds: string[] = [];

  async function admit({ accessToken, organizationId }: Hello): Promise<void> {
    const account = await authenticate(services, accessToken);
    const member = identifyCaller(account.memberships, organizationId);
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(deadline);
    phone = new Phone(socket, member.id, account.sessionId);
    phone.watchedSensorIds = watchedSensorIds;
    rooms.join(member.orgId, phone);
    phone.send({ type: 'ready' });
  }

  function turnAway(err: unknown): void {
    const isRefusal = err instanceof Refusal;
    if (!isRefusal) services.log.error({ err }, 'A live connection failed');
    socket.close(isRefusal ? 4000 + err.status : INTERNAL_ERROR);
  }

  socket.on('message', (data: Buffer) => {
    const message = readMessage(data);
    if (message?.type === 'hello' && !hasGreeted) {
      hasGreeted = true;
      admit(message).catch(turnAway);
    } else if (message?.type === 'watch' && hasGreeted) {
      watchedSensorIds = message.sensorIds;
      if (phone) phone.watchedSensorIds = watchedSensorIds;
    } else {
      socket.close(liveCloseCodes.invalid);
    }
  });
}
