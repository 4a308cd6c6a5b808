import type { Service } from './service';
import type { Stack } from './stack';

export interface Fault {
  name: string;
  inject: () => Promise<unknown> | void;
  revert: () => void;
}

export function defineFaults(stack: Stack): Fault[] {
  return [
    defineKill('a Daphne', [stack.daphnes[0]]),
    defineKill('the workers', stack.workers),
    defineKill('the scheduler', [stack.scheduler]),
    defineKill('Redis', [stack.redis]),
    defineKill('PostgreSQL', [stack.postgres]),
    defineFreeze('Redis', stack.redis),
    defineFreeze('the SMTP server', stack.smtp),
  ];
}

function defineKill(targetName: string, services: Service[]): Fault {
  return {
    name: `Kill ${targetName}`,
    inject: () => Promise.all(services.map((service) => service.kill())),
    revert: () => services.forEach((service) => service.start()),
  };
}

function defineFreeze(targetName: string, service: Service): Fault {
  return { name: `Freeze ${targetName}`, inject: service.freeze, revert: service.unfreeze };
}
