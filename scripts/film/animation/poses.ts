/** Coordinates are relative to the actor's feet, with x pointing away from the body. */
export interface ArmPosition {
  readonly elbowX: number;
  readonly elbowY: number;
  readonly handX: number;
  readonly handY: number;
  readonly fingerLength: number;
  readonly swingAmplitude: number;
}

type Point = readonly [x: number, y: number];

function createArm([elbowX, elbowY]: Point, [handX, handY]: Point): ArmPosition {
  return { elbowX, elbowY, handX, handY, fingerLength: 0, swingAmplitude: 0 };
}

const lowered = createArm([40, -94], [36, -66]);
const onHip = createArm([62, -92], [29, -74]);
const onCheek = createArm([56, -98], [35, -138]);
const palmUp = createArm([44, -80], [64, -112]);
const raised = { ...createArm([56, -126], [60, -168]), swingAmplitude: 3 };
const crossed = { ...createArm([48, -72], [-12, -96]), swingAmplitude: 2 };

/** `front` is the arm on the side that the actor faces. */
export const POSES = {
  rest: { front: lowered, back: lowered },
  hold: { front: createArm([40, -80], [62, -98]), back: lowered },
  offer: { front: createArm([52, -90], [78, -102]), back: lowered },
  lift: { front: createArm([58, -116], [66, -152]), back: lowered },
  explain: { front: { ...palmUp, swingAmplitude: 1.5 }, back: onHip },
  point: { front: { ...createArm([54, -110], [80, -122]), fingerLength: 15 }, back: lowered },
  pointUp: { front: { ...createArm([58, -118], [68, -154]), fingerLength: 15 }, back: lowered },
  pointDown: { front: { ...createArm([50, -106], [74, -90]), fingerLength: 15 }, back: lowered },
  wave: { front: { ...createArm([62, -110], [62, -152]), swingAmplitude: 9 }, back: lowered },
  handOnChest: { front: createArm([52, -76], [8, -100]), back: lowered },
  handsOnHips: { front: onHip, back: onHip },
  think: { front: createArm([50, -82], [18, -122]), back: onHip },
  scratchHead: { front: lowered, back: { ...createArm([74, -136], [42, -172]), swingAmplitude: 2.5 } },
  gasp: { front: onCheek, back: onCheek },
  shrug: { front: palmUp, back: palmUp },
  cheer: { front: raised, back: raised },
  shiver: { front: crossed, back: crossed },
} satisfies Record<string, { front: ArmPosition; back: ArmPosition }>;
export type PoseName = keyof typeof POSES;

/** A carried item fixes the back arm's position in every pose. */
export const CARRYING_ARMS = {
  suitcase: createArm([46, -96], [52, -66]),
  umbrella: createArm([52, -84], [50, -116]),
} satisfies Record<string, ArmPosition>;
export type CarriedItemName = keyof typeof CARRYING_ARMS;
