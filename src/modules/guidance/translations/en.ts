export const en = {
  maneuvers: {
    slight_left: 'Bear left',
    left: 'Turn left',
    sharp_left: 'Turn sharp left',
    slight_right: 'Bear right',
    right: 'Turn right',
    sharp_right: 'Turn sharp right',
    u_turn: 'Make a U-turn',
  },
  roundabout: {
    exit: 'At the roundabout, take exit {{exitNumber}}',
    straight: 'Go straight at the roundabout',
    left: 'Go left at the roundabout',
    right: 'Go right at the roundabout',
    back: 'Go round the roundabout and back',
  },
  onto: '{{action}} onto {{street}}',
  then: 'Then',
  continueTo: 'Continue to {{stop}}',
  headTo: 'Head to {{stop}}',
  offRoute: 'Off route',
  returnToRoute: 'The route is {{distance}} away. Follow the dashed line.',
  endOfRoute: 'End of the route',
  speech: {
    prepare: 'In {{meters}} meters. {{instruction}}.',
    followedBy: '{{instruction}}. Then: {{action}}.',
    nextStop: 'Next stop: {{stop}}.',
    lastStop: 'Last stop: {{stop}}.',
    offRoute: 'You have left the route.',
    hold: 'You are early. Hold at this stop until {{time}}.',
  },
  notice: {
    title: 'Shift in progress',
    text: 'Wardiya shares the position of the bus until you end your shift.',
  },
  disclosure: {
    title: 'Location during your shift',
    message:
      'Wardiya collects the location of this phone from Start shift to End shift, also when the app is closed or the screen is off.',
    directions: 'Gives you directions and marks each stop for you',
    sharing: 'Shows the bus to dispatch and in passenger information',
    limits: 'Never runs outside a shift. Positions are erased after 30 days.',
    accept: 'Continue',
    decline: 'Not now',
  },
  access: {
    title: 'Location is off',
    message:
      'No directions or automatic arrivals. Tap “Arrived at stop” at each stop.',
    banner: 'Location is off. Stops are not marked for you.',
    turnOn: 'Turn on',
  },
} as const;
