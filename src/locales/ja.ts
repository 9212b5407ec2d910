import type { Strings } from './en';

export const ja: Strings = {
  common: {
    play: '再生',
    pause: '一時停止',
    stop: '停止',
    preparing: '準備中',
    close: '閉じる',
  },
  notices: {
    audioFailed: '音を再生できませんでした。通話中の場合は、終了後にもう一度お試しください。',
    writeFailed: '保存できませんでした。端末の空き容量を確認してください。',
    unreadable: '一部の保存データを読み込めませんでした。データは消さずに保管しています。',
  },
  modes: {
    label: '練習モード',
    free: 'フリー',
    jiuchi: '地打ち',
    backing: '伴奏',
    video: '動画',
    loop: 'ループ',
  },
  drums: { taiko: '太鼓', odaiko: '大太鼓', shime: '締太鼓' },
  zones: { don: 'ドン', ka: 'カ' },
  drum: {
    label: '太鼓',
    hint: '面を打つとドン、縁を打つとカが鳴ります',
    volume: '太鼓の音量',
    switchHint: '次の太鼓に切り替えます',
  },
  display: {
    menu: '表示メニュー',
    title: '表示',
    hide: '操作パネルを隠す',
    show: '操作パネルを表示',
    autoHide: '自動で隠す',
    autoHideDetail: '打ち始めると操作パネルを隠します',
  },
  tempo: {
    label: 'テンポ',
    unit: 'BPM',
    value: '{{tempo}} BPM',
    slower: 'テンポを下げる',
    faster: 'テンポを上げる',
    tap: 'タップ',
    tapTempo: 'タップテンポ',
  },
  patterns: {
    none: 'なし',
    straight: 'ストレート',
    swing: 'スイング',
    horse: '馬',
    matsuri: '祭り',
    click: 'クリック',
  },
  jiuchi: {
    pattern: '地打ちの種類',
    volume: '地打ちの音量',
    said: {
      teke: 'テケ',
      tenke: 'テンケ',
      tenTeke: 'テン テケ',
      accentTeke: 'テン テケ',
      tenAccent: 'テン テン',
    },
    hands: { two: '右 左', three: '右 右左' },
  },
  // END
};
