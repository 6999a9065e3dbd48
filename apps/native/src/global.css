@import "tailwindcss";
@import "uniwind";
@import "heroui-native/styles";

@theme {
  /* One family per weight: Android does not synthesise weights for a custom font. */
  --font-normal: "Raleway_500Medium";
  --font-medium: "Raleway_500Medium";
  --font-semibold: "Raleway_600SemiBold";
  --font-bold: "Raleway_700Bold";
  --font-figure: "Manrope_700Bold";
}

@theme inline static {
  --color-surface-muted: var(--surface-muted);
  --color-accent-soft: var(--accent-soft);
  --color-success-soft: var(--success-soft);
  --color-warning-soft: var(--warning-soft);
  --color-sos: var(--sos);
  --color-sos-foreground: var(--sos-foreground);
  --color-sos-highlight: var(--sos-highlight);
}

/* Each theme lists Wane's tokens, then maps HeroUI's variables onto them. */
@layer theme {
  :root {
    @variant light {
      --background: #f8f7fc;
      --surface: #ffffff;
      --surface-muted: #efedf7;
      --border: #e5e2f0;
      --foreground: #14112b;
      --muted: #625e7a;
      --accent: #6d28e8;
      --accent-foreground: #ffffff;
      --accent-soft: #eee7ff;
      --sos: #c92f4b;
      --sos-foreground: #ffffff;
      --success: #0b7551;
      --success-soft: #dff5eb;
      --warning: #8a4b00;
      --warning-soft: #fff1db;
      --danger: #c0263f;
      --sos-highlight: #b69cff;

      --surface-foreground: var(--foreground);
      --surface-secondary: var(--surface-muted);
      --surface-secondary-foreground: var(--foreground);
      --surface-tertiary: var(--surface-muted);
      --surface-tertiary-foreground: var(--foreground);
      --overlay: var(--surface);
      --overlay-foreground: var(--foreground);
      --default: var(--surface-muted);
      --default-foreground: var(--foreground);
      --fill: var(--surface-muted);
      --fill-hover: var(--border);
      --field-background: var(--surface);
      --field-foreground: var(--foreground);
      --field-placeholder: var(--muted);
      --field-border: var(--border);
      --success-foreground: var(--background);
      --warning-foreground: var(--background);
      --danger-foreground: var(--background);
      --segment: var(--surface);
      --segment-foreground: var(--foreground);
      --separator: var(--border);
      --focus: var(--accent);
      --link: var(--accent);
      --backdrop: #07061a99;
      --surface-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 12px 32px 0 #07061a33;
      --field-shadow: 0 0 0 0 transparent;
    }

    @variant dark {
      --background: #0a0b1c;
      --surface: #15172e;
      --surface-muted: #20233f;
      --border: #282b4a;
      --foreground: #f5f4fc;
      --muted: #a3a3c2;
      --accent: #ae92ff;
      --accent-foreground: #14092f;
      --accent-soft: #262050;
      --sos: #ff8193;
      --sos-foreground: #2b0710;
      --success: #5adba6;
      --success-soft: #11302b;
      --warning: #ffc574;
      --warning-soft: #33260f;
      --danger: #ff8a9b;
      --sos-highlight: #b69cff;

      --surface-foreground: var(--foreground);
      --surface-secondary: var(--surface-muted);
      --surface-secondary-foreground: var(--foreground);
      --surface-tertiary: var(--surface-muted);
      --surface-tertiary-foreground: var(--foreground);
      --overlay: var(--surface);
      --overlay-foreground: var(--foreground);
      --default: var(--surface-muted);
      --default-foreground: var(--foreground);
      --fill: var(--surface-muted);
      --fill-hover: var(--border);
      --field-background: var(--surface);
      --field-foreground: var(--foreground);
      --field-placeholder: var(--muted);
      --field-border: var(--border);
      --success-foreground: var(--background);
      --warning-foreground: var(--background);
      --danger-foreground: var(--background);
      --segment: var(--surface);
      --segment-foreground: var(--foreground);
      --separator: var(--border);
      --focus: var(--accent);
      --link: var(--accent);
      --backdrop: #07061a99;
      --surface-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 12px 32px 0 #07061a33;
      --field-shadow: 0 0 0 0 transparent;
    }

    @variant ocean {
      --background: #051823;
      --surface: #0c2635;
      --surface-muted: #143446;
      --border: #1a3e52;
      --foreground: #eef9fd;
      --muted: #94b8c8;
      --accent: #52d2f0;
      --accent-foreground: #03202b;
      --accent-soft: #0e3b4d;
      --sos: #ff9483;
      --sos-foreground: #2b0a05;
      --success: #62e0b4;
      --success-soft: #0c3836;
      --warning: #ffcb80;
      --warning-soft: #332b16;
      --danger: #ff9a94;
      --sos-highlight: #7fe0f7;

      --surface-foreground: var(--foreground);
      --surface-secondary: var(--surface-muted);
      --surface-secondary-foreground: var(--foreground);
      --surface-tertiary: var(--surface-muted);
      --surface-tertiary-foreground: var(--foreground);
      --overlay: var(--surface);
      --overlay-foreground: var(--foreground);
      --default: var(--surface-muted);
      --default-foreground: var(--foreground);
      --fill: var(--surface-muted);
      --fill-hover: var(--border);
      --field-background: var(--surface);
      --field-foreground: var(--foreground);
      --field-placeholder: var(--muted);
      --field-border: var(--border);
      --success-foreground: var(--background);
      --warning-foreground: var(--background);
      --danger-foreground: var(--background);
      --segment: var(--surface);
      --segment-foreground: var(--foreground);
      --separator: var(--border);
      --focus: var(--accent);
      --link: var(--accent);
      --backdrop: #07061a99;
      --surface-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 12px 32px 0 #07061a33;
      --field-shadow: 0 0 0 0 transparent;
    }

    @variant forest {
      --background: #f4f5ec;
      --surface: #fefef9;
      --surface-muted: #e8ebdc;
      --border: #dce1cd;
      --foreground: #13231a;
      --muted: #526354;
      --accent: #1f6b45;
      --accent-foreground: #ffffff;
      --accent-soft: #deeedd;
      --sos: #b5431f;
      --sos-foreground: #ffffff;
      --success: #1f6b45;
      --success-soft: #deeedd;
      --warning: #7e4a00;
      --warning-soft: #faedd2;
      --danger: #b12a2a;
      --sos-highlight: #a5e3b4;

      --surface-foreground: var(--foreground);
      --surface-secondary: var(--surface-muted);
      --surface-secondary-foreground: var(--foreground);
      --surface-tertiary: var(--surface-muted);
      --surface-tertiary-foreground: var(--foreground);
      --overlay: var(--surface);
      --overlay-foreground: var(--foreground);
      --default: var(--surface-muted);
      --default-foreground: var(--foreground);
      --fill: var(--surface-muted);
      --fill-hover: var(--border);
      --field-background: var(--surface);
      --field-foreground: var(--foreground);
      --field-placeholder: var(--muted);
      --field-border: var(--border);
      --success-foreground: var(--background);
      --warning-foreground: var(--background);
      --danger-foreground: var(--background);
      --segment: var(--surface);
      --segment-foreground: var(--foreground);
      --separator: var(--border);
      --focus: var(--accent);
      --link: var(--accent);
      --backdrop: #07061a99;
      --surface-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 12px 32px 0 #07061a33;
      --field-shadow: 0 0 0 0 transparent;
    }
  }
}
