#!/usr/bin/env bash
# Redraws every picture in this folder from one mark: a car inside a gauge. Needs ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"
work=$(mktemp -d)
trap 'rm -r "$work"' EXIT

# White on black, drawn at twice the largest size for smooth edges.
convert -size 2048x2048 xc:black -draw "scale 2,2
  fill gray(42%) circle 512,538 512,918
  fill black polygon 512,538 962,2 0,0 0,1024
  fill white ellipse 512,538 380,380 130,310
  fill black polygon 512,538 1012,1038 12,1038 circle 512,538 512,858
  fill gray(42%) circle 759.5,785.5 759.5,815.5
  fill white circle 264.5,785.5 264.5,815.5 circle 737,270 737,300
  path 'M 366,512 L 396,424 Q 409,388 447,388 L 577,388 Q 615,388 628,424 L 658,512 Z'
  roundrectangle 322,498 702,652 50,50
  roundrectangle 344,610 416,700 22,22
  roundrectangle 608,610 680,700 22,22
  fill black
  path 'M 409,500 L 431,438 Q 436,424 452,424 L 572,424 Q 588,424 593,438 L 615,500 Z'
  circle 394,570 394,598
  circle 630,570 630,598
  roundrectangle 462,574 562,598 12,12" \
  -alpha off -colorspace Gray -background white -alpha shape -colorspace sRGB "PNG32:$work/mark.png"

save() { convert "${@:2}" -depth 8 -strip "$1"; }

# The mark at a size, centred on a clear square of another.
mark() { convert "$work/mark.png" -resize "$1" -background none -gravity center -extent "$2x$2" "PNG32:$3"; }

# The icon as a rounded tile. Android crops a splash picture to a circle, so it gets a margin.
tile() {
  save "PNG32:$1" icon.png \( -size 1024x1024 xc:black -fill white -draw 'roundrectangle 0,0 1023,1023 260,260' \) \
    -alpha off -compose CopyOpacity -composite -compose Over -resize "$2" -background none -gravity center -extent "$3x$3"
}

save PNG24:adaptive-background.png -size 1024x1024 'gradient:#0EA5E9-#0369A1'
mark 1024 1024 "$work/full.png"
save PNG24:icon.png adaptive-background.png "$work/full.png" -composite
mark 720 1024 adaptive-foreground.png
mark 118 96 notification-icon.png
tile favicon.png 96 96
tile splash.png 420 640
