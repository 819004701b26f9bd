import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Abdomen, Eye, Legs, Wing } from './anatomy';
import { type GradientColors, LinearFill } from '../parts/fills';
import { Highlight, Stroke } from '../parts/strokes';

const SHELL_COLORS: GradientColors = ['#FFD95C', '#EBA21B'];
const PLATE_COLORS: GradientColors = ['#5E4C3E', '#2B221F'];

export function BeeWaspDrawing(): ReactElement {
  return (
    <>
      <Legs
        d="M52 40L41 32L38 22L33 19M51 52L36 67L26 73L22 81M54 57L37 80L34 94L28 101M68 40L79 32L82 22L87 19M69 52L84 67L94 73L98 81M66 57L83 80L86 94L92 101"
        femurPath="M52 40L41 32M51 52L36 67M54 57L37 80M68 40L79 32M69 52L84 67M66 57L83 80"
        color="#3A2E28"
        width={2.5}
      />
      {/* Abdomen */}
      <Path d="M57 105L60 117L63 105Z" fill="#2B221F" />
      <Abdomen
        d="M60 61C73 61 79 72 78 83C77 96 67 105 60 108C53 105 43 96 42 83C41 72 47 61 60 61Z"
        colors={SHELL_COLORS}
      >
        <Stroke
          d="M38 70Q60 79 82 70M38 83Q60 92 82 83M42 96Q60 104 78 96"
          color="#342925"
          width={6}
        />
      </Abdomen>
      <Highlight d="M50 70Q46 77 47 86" width={2.4} />
      <Wing d="M50 49C38 50 21 56 22 64C28 71 45 61 50 49ZM70 49C82 50 99 56 98 64C92 71 75 61 70 49Z" />
      <Wing d="M51 45C38 35 11 31 6 41C6 55 34 55 51 45ZM69 45C82 35 109 31 114 41C114 55 86 55 69 45Z" />
      <Stroke
        d="M48 45Q28 41 13 42M34 43Q26 48 18 47M72 45Q92 41 107 42M86 43Q94 48 102 47"
        color="#79AEBB"
        width={0.8}
      />
      {/* Thorax */}
      <LinearFill colors={PLATE_COLORS}>
        <Ellipse cx={60} cy={48} rx={13} ry={14.5} />
      </LinearFill>
      <Stroke d="M51 41Q60 35 69 41" color="#F7C53F" width={3.4} />
      {/* Head */}
      <Stroke d="M57 20L53 11Q49 6 43 7M63 20L67 11Q71 6 77 7" color="#2B221F" width={2.2} />
      <LinearFill colors={SHELL_COLORS}>
        <Ellipse cx={60} cy={26} rx={11.5} ry={9} />
      </LinearFill>
      <Eye cx={52.5} cy={25} r={4} />
      <Eye cx={67.5} cy={25} r={4} />
    </>
  );
}
