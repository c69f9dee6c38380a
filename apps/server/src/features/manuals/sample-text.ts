export interface SampleBook {
  title: string;
  /** One page each. */
  chapters: { title: string; sections: Record<string, string> }[];
}

export const SAMPLE_BOOKS: SampleBook[] = [
  {
    title: "Owner's manual",
    chapters: [
      {
        title: 'Before you drive',
        sections: {
          Seats: 'Set the seat so that you can press each pedal fully with a slight bend in your knee.',
          'Seat belts': 'Everyone wears one on every trip. The lap belt lies low across the hips, with no twists.',
          Children: "Use a child seat that suits the child's height and weight, and fit it in the back.",
          Mirrors: 'Adjust all three before you move off, and look over your shoulder before you change lanes.',
        },
      },
      {
        title: 'Warning lights',
        sections: {
          'Oil pressure': 'Stop as soon as it is safe, and turn the engine off. Driving on can ruin it.',
          Temperature: 'Pull over and let the engine cool. Never open the coolant cap while it is hot.',
          'Check engine': 'If it stays on, book a service soon. If it flashes, slow down and stop where it is safe.',
          Brakes: 'Release the parking brake. If the light stays on, do not drive: call for roadside help.',
        },
      },
      {
        title: 'Tires',
        sections: {
          Pressure: "Check it monthly, with the tires cold. The right figure is on the label by the driver's door.",
          Tread: 'Replace a tire when its tread is level with the wear bars, or when it has a bulge or a deep cut.',
          'A flat tire': 'Hold the wheel firmly, slow down gently and stop on level ground, well away from traffic.',
        },
      },
      {
        title: 'In an emergency',
        sections: {
          'A breakdown': 'Turn on the hazard lights and get as far from traffic as you can. Then call for help.',
          'A crash': 'Check for injuries first, and call 911 if anyone is hurt. Then exchange details and take photos.',
          Smoke: 'Stop, turn the engine off and get everyone well away. Do not open the hood.',
        },
      },
    ],
  },
  {
    title: 'Warranty guide',
    chapters: [
      {
        title: 'What is covered',
        sections: {
          'Basic warranty': 'Parts that fail because of a defect in how they were made, for a set time or distance.',
          Powertrain: 'The engine, transmission and axles, often for longer than the basic warranty.',
          Corrosion: 'Body panels that rust through from the inside.',
        },
      },
      {
        title: 'What is not covered',
        sections: {
          Maintenance: 'Oil, filters, wiper blades, brake pads and other parts that wear out in normal use.',
          Damage: 'Harm from a crash, flood, misuse or missed maintenance.',
        },
      },
      {
        title: 'Getting a repair',
        sections: {
          'Book a visit': 'Tell the dealer what happens and when. They check whether the repair is covered.',
          'Bring your records': 'Receipts and a service history show that the vehicle was maintained.',
        },
      },
    ],
  },
];
