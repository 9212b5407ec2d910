export const en = {
  common: {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop',
    preparing: 'Getting ready',
    close: 'Close',
  },
  notices: {
    audioFailed: "The sound couldn't start. If you are on a call, try again after it.",
    writeFailed: "Couldn't save. Free some space on this device and try again.",
    unreadable: "Some saved data couldn't be read. It has been kept aside.",
  },
  modes: {
    label: 'Practice mode',
    free: 'Free',
    jiuchi: 'Jiuchi',
    backing: 'Backing',
    video: 'Video',
    loop: 'Loop',
  },
  drums: { taiko: 'Taiko', odaiko: 'Odaiko', shime: 'Shime-daiko' },
  zones: { don: 'Don', ka: 'Ka' },
  drum: {
    label: 'Drum',
    hint: 'The centre plays Don and the rim plays Ka',
    volume: 'Drum volume',
    switchHint: 'Switches to the next drum',
  },
  display: {
    menu: 'Display menu',
    title: 'Display',
    hide: 'Hide controls',
    show: 'Show controls',
    autoHide: 'Auto-hide',
    autoHideDetail: 'Hide the controls on the first strike',
  },
  tempo: {
    label: 'Tempo',
    unit: 'BPM',
    value: '{{tempo}} BPM',
    slower: 'Decrease tempo',
    faster: 'Increase tempo',
    tap: 'Tap',
    tapTempo: 'Tap tempo',
  },
  patterns: {
    none: 'None',
    straight: 'Straight',
    swing: 'Swing',
    horse: 'Horse',
    matsuri: 'Matsuri',
    click: 'Click',
  },
  jiuchi: {
    pattern: 'Jiuchi pattern',
    volume: 'Jiuchi volume',
    said: {
      teke: 'te ke',
      tenke: 'ten ke',
      tenTeke: 'ten te ke',
      accentTeke: 'TEN te ke',
      tenAccent: 'ten TEN',
    },
    hands: { two: 'R L', three: 'R RL' },
  },
  // END
} as const;

type Widened<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : Widened<Tree[Key]>;
};

/** The keys that every language must have. */
export type Strings = Widened<typeof en>;
