import type { Coordinates, Truck, TruckType, VerifyStatus } from '@camelbell/domain';

interface SamplePerson {
  phone: string;
  legal_name: string;
  verify_status?: VerifyStatus;
  /** Set for a driver. */
  truck?: Truck;
  /** Where the driver is available, if he is. */
  position?: Coordinates;
  /** The desk lists the people who have a description. */
  description?: string;
}

function createTruck(plate: string, truck_type: TruckType, length_m: number, capacity_t: number) {
  return { plate, truck_type, length_m, capacity_t };
}

function createPerson(index: number, legal_name: string, truck?: Truck): SamplePerson {
  return { phone: `+86138000000${String(index).padStart(2, '0')}`, legal_name, truck };
}

function createAvailableDriver(
  index: number,
  name: string,
  truck: Truck,
  lat: number,
  lng: number,
) {
  return { ...createPerson(index, name), truck, position: { lat, lng } };
}

export const SAMPLE_STAFF = {
  phone: '+8613800000003',
  name: '客服小林',
  description: 'Reviews, a dispute, a chat',
};

// prettier-ignore
export const SAMPLE_PEOPLE = {
  chen: { ...createPerson(1, '陈丽华'), description: 'Quotes, orders and points' },
  wang: {
    ...createAvailableDriver(2, '王建国', createTruck('粤E6K218', 'box', 9.6, 18), 23.03, 113.13),
    description: '9.6 m box, a paid trip ahead',
  },
  li: {
    ...createAvailableDriver(8, '李志强', createTruck('湘A9C573', 'stake', 13, 32), 23.1, 113.05),
    description: '13 m stake, bargaining',
  },
  zhou: { ...createPerson(4, '周文杰'), verify_status: 'unverified', description: 'Not verified' },
  huang: { ...createPerson(5, '黄晓敏'), verify_status: 'pending', description: 'Under review' },
  zhao: {
    ...createPerson(6, '赵大勇', createTruck('豫P3D806', 'flatbed', 13, 31)),
    verify_status: 'pending',
    description: 'Under review',
  },
  ma: {
    ...createPerson(7, '马永福', createTruck('桂K52F19', 'stake', 6.8, 10)),
    verify_status: 'rejected',
    description: 'Verification rejected',
  },

  liang: createPerson(11, '梁伟明'),
  he: createPerson(12, '何嘉欣'),
  lin: createPerson(13, '林国栋'),
  peng: createPerson(14, '彭湘萍'),
  xu: createPerson(15, '徐海波'),

  zhang: createPerson(21, '张永刚', createTruck('赣C7H442', 'stake', 13, 32)),
  liu: createPerson(22, '刘海涛', createTruck('鄂F2M905', 'box', 9.6, 18)),
  yang: createAvailableDriver(23, '杨军', createTruck('粤A8T361', 'box', 9.6, 18), 23.16, 113.24),
  wu: createAvailableDriver(24, '吴德胜', createTruck('粤E1B770', 'flatbed', 13, 32), 22.96, 113.08),
  sun: createAvailableDriver(25, '孙立新', createTruck('鲁Q5N028', 'refrigerated', 9.6, 16), 23.08, 113.33),
  hu: createAvailableDriver(26, '胡春生', createTruck('湘D4E637', 'stake', 9.6, 18), 23.12, 113.16),
  guo: createAvailableDriver(27, '郭鹏', createTruck('粤X3G914', 'box', 4.2, 2), 22.84, 113.25),
  luo: createAvailableDriver(28, '罗金水', createTruck('桂R6A285', 'box', 6.8, 10), 22.99, 113.2),
  tang: createAvailableDriver(29, '唐小兵', createTruck('川R8L153', 'flatbed', 17.5, 30), 23.17, 112.9),
  deng: createAvailableDriver(30, '邓有才', createTruck('粤H2P469', 'tipper', 6.8, 20), 23.05, 112.98),
  xiao: createAvailableDriver(31, '肖卫东', createTruck('湘A0S832', 'box', 9.6, 18), 28.14, 113.04),
} satisfies Record<string, SamplePerson>;

export type PersonKey = keyof typeof SAMPLE_PEOPLE;

export function listSamplePeople() {
  return Object.entries(SAMPLE_PEOPLE) as [PersonKey, SamplePerson][];
}
