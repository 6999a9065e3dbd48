import { createFakeLaunchSource } from "../../dev/stand-ins/fake-launch-source";

export function createFakeQuickActions() {
  const { emit, subscribe } = createFakeLaunchSource();
  return { register: jest.fn(async () => {}), subscribe, select: emit };
}
