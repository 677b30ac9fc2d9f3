import { addCarer, createDog } from './care';
import { createUser, type TestUser } from './users';

export const HOUSEHOLD_DAY = '2027-01-13';

const getInstant = (time: string): string => `${HOUSEHOLD_DAY}T${time}:00+09:00`;

/** Two dogs, two members, a morning of entries, one given dose and one open slot. */
export async function createHousehold(
  user: TestUser,
): Promise<{ giveOpenDose: () => Promise<unknown> }> {
  const carer = await createUser();
  const kokoId = await createDog(user, { name: '코코', weightKg: 4.2, breed: '말티즈' });
  const rubyId = await createDog(user, { name: '루비', weightKg: 27 });
  for (const dogId of [kokoId, rubyId]) await addCarer(user, carer, dogId);
  const entries = [
    [user, kokoId, 'meal', '08:00', '사료 60g'],
    [carer, rubyId, 'note', '09:30', '왼쪽 귀를 자꾸 긁어요. 저녁에도 봐 주세요.'],
    [carer, rubyId, 'poop', '10:52', null],
    [user, kokoId, 'pee', '11:40', null],
  ] as const;
  for (const [author, dogId, type, time, value] of entries) {
    await author.api.POST('/log', { body: { dogId, type, value, at: getInstant(time) } });
  }
  const supplement = await user.api.POST('/medications', {
    body: { dogId: kokoId, name: '관절 영양제', dose: '1알', times: ['08:00'] },
  });
  const tablet = await user.api.POST('/medications', {
    body: { dogId: rubyId, name: '심장사상충약', times: ['19:00'], intervalUnit: 'month' },
  });
  const giveDose = (medicationId: string, slotTime: string, time: string): Promise<unknown> =>
    carer.api.POST('/doses', {
      body: { medicationId, scheduledAt: getInstant(slotTime), at: getInstant(time) },
    });
  await giveDose(supplement.data!.id, '08:00', '08:05');
  return { giveOpenDose: () => giveDose(tablet.data!.id, '19:00', '11:59') };
}
